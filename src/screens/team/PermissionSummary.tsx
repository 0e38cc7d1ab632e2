import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PermissionInfo, Role } from '../../services/api';
import { Card, Icon, Row, Text } from '../../components/ui';

function PermissionCard({
  title,
  entries,
  isGranted,
}: {
  title: string;
  entries: PermissionInfo[];
  isGranted: boolean;
}): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Card title={title}>
      {entries.map(({ permission, label }) => (
        <Row key={permission} gap="sm">
          <Icon
            name={isGranted ? 'check-circle' : 'block'}
            size={18}
            color={isGranted ? 'brand' : 'textSubtle'}
          />
          <Text color={isGranted ? 'text' : 'textSubtle'} style={styles.label}>
            {label}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

/** Lists what `role` can and cannot do. */
export function PermissionSummary({
  role,
  catalogue,
}: {
  role: Role;
  catalogue: PermissionInfo[];
}): ReactNode {
  const isGranted = ({ permission }: PermissionInfo): boolean =>
    role.permissions.includes(permission);
  return (
    <>
      <PermissionCard title={`${role.name} can`} entries={catalogue.filter(isGranted)} isGranted />
      <PermissionCard
        title={`${role.name} can’t`}
        entries={catalogue.filter((entry) => !isGranted(entry))}
        isGranted={false}
      />
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
