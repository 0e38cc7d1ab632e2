import { Body, Controller, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
} from '../common/route.decorators.js';
import type { Page } from '../database/pagination.js';
import {
  customerInputSchema,
  customerPageSchema,
  customerQuerySchema,
  customerSchema,
  newCustomerSchema,
  type Customer,
  type CustomerInput,
  type CustomerQuery,
  type NewCustomer,
} from './customers.schemas.js';
import { CustomersService } from './customers.service.js';

@Controller(`${BUSINESS_PATH}/customers`)
export class CustomersController {
  constructor(private readonly customers: CustomersService) {}

  @Get()
  @RequirePermission('customer.view')
  @Returns(customerPageSchema)
  listCustomers(
    @CurrentMember() member: Member,
    @Query({ schema: customerQuerySchema }) query: CustomerQuery,
  ): Promise<Page<Customer>> {
    return this.customers.listCustomers(member, query);
  }

  @Get(':customerId')
  @RequirePermission('customer.view')
  @Returns(customerSchema)
  getCustomer(
    @CurrentMember() member: Member,
    @IdParam('customerId') customerId: string,
  ): Promise<Customer> {
    return this.customers.getCustomer(member, customerId);
  }

  @Post()
  @RequirePermission('customer.manage')
  @Returns(customerSchema)
  createCustomer(
    @CurrentMember() member: Member,
    @Body({ schema: newCustomerSchema }) body: NewCustomer,
  ): Promise<Customer> {
    return this.customers.createCustomer(member, body);
  }

  @Put(':customerId')
  @RequirePermission('customer.manage')
  @Returns(customerSchema)
  saveCustomer(
    @CurrentMember() member: Member,
    @IdParam('customerId') customerId: string,
    @Body({ schema: customerInputSchema }) body: CustomerInput,
  ): Promise<Customer> {
    return this.customers.saveCustomer(member, customerId, body);
  }
}
