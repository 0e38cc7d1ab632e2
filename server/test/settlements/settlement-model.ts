interface ModelPayment {
  id: string;
  amount: number;
  fee: number;
  /** The pending money that waits for a refund-or-keep decision. Null if the payment is not held. */
  held: number | null;
}

interface ModelRefund {
  id: string;
  payment: ModelPayment;
  amount: number;
  fee: number;
  fromPending: number;
  fromAvailable: number;
  status: 'processing' | 'success' | 'failed';
}

interface ModelPayout {
  amount: number;
  status: 'processing' | 'success' | 'failed' | 'reversed';
}

function sumBy<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** The settling rules for one wallet, as plain balances. It shares no code with the server. */
export class SettlementModel {
  readonly payments: ModelPayment[] = [];
  readonly refunds: ModelRefund[] = [];
  /** Oldest first. */
  readonly payouts: ModelPayout[] = [];
  available = 0;
  keepsInBalance = false;
  private settleable = 0;

  getBalances() {
    const isProcessing = ({ status }: { status: string }) => status === 'processing';
    const held = sumBy(this.payments, (payment) => payment.held ?? 0);
    return {
      availableMinor: this.available,
      pendingMinor: this.settleable + held,
      heldMinor: held,
      reservedMinor:
        sumBy(this.payouts.filter(isProcessing), (payout) => payout.amount) +
        sumBy(this.refunds.filter(isProcessing), (refund) => refund.amount - refund.fee),
    };
  }

  /** The in-person fee is 0.5%. */
  receivePayment(id: string, amount: number, isHeld: boolean) {
    const fee = Math.round(amount / 200);
    const payment = { id, amount, fee, held: isHeld ? 0 : null };
    this.payments.push(payment);
    this.changePending(payment, amount - fee);
  }

  keepPayment(payment: ModelPayment) {
    this.settleable += payment.held ?? 0;
    payment.held = null;
  }

  /** Returns undefined if the rules refuse the refund. */
  startRefund(id: string, payment: ModelPayment, amount: number) {
    const liveRefunds = this.refunds.filter(
      (refund) => refund.payment === payment && refund.status !== 'failed',
    );
    const total = amount + sumBy(liveRefunds, (refund) => refund.amount);
    const owedFee =
      Math.round((payment.fee * total) / payment.amount) -
      sumBy(liveRefunds, (refund) => refund.fee);
    const fee = Math.max(0, Math.min(amount, owedFee));
    const fromPending = Math.min(amount - fee, payment.held ?? this.settleable);
    const fromAvailable = amount - fee - fromPending;
    if (total > payment.amount || fromAvailable > this.available) {
      return undefined;
    }
    const refund: ModelRefund = {
      id,
      payment,
      amount,
      fee,
      fromPending,
      fromAvailable,
      status: 'processing',
    };
    this.refunds.push(refund);
    this.changePending(payment, -fromPending);
    this.available -= fromAvailable;
    return refund;
  }

  concludeRefund(refund: ModelRefund, isSuccess: boolean) {
    const { payment } = refund;
    refund.status = isSuccess ? 'success' : 'failed';
    if (!isSuccess) {
      this.changePending(payment, refund.fromPending);
      this.available += refund.fromAvailable;
    }
    const paidRefunds = this.refunds.filter(
      (other) => other.payment === payment && other.status === 'success',
    );
    if (sumBy(paidRefunds, (other) => other.amount) === payment.amount) {
      this.keepPayment(payment);
    }
  }

  runSettlement() {
    if (this.settleable === 0) {
      return;
    }
    this.payouts.push({
      amount: this.settleable,
      status: this.keepsInBalance ? 'success' : 'processing',
    });
    this.available += this.keepsInBalance ? this.settleable : 0;
    this.settleable = 0;
  }

  concludePayout(payout: ModelPayout, status: ModelPayout['status']) {
    payout.status = status;
    this.settleable += status === 'success' ? 0 : payout.amount;
  }

  private changePending(payment: ModelPayment, amount: number) {
    if (payment.held === null) {
      this.settleable += amount;
    } else {
      payment.held += amount;
    }
  }
}
