import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Flex';

interface FactRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export function FactRow({ label, value, isEmphasized }: FactRowProps) {
  const variant = isEmphasized ? 'strong' : 'body';
  return (
    <Row accessible style={styles.row}>
      <AppText
        variant={variant}
        color={isEmphasized ? 'primaryText' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={variant} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 1 },
  value: { flex: 2 },
});
