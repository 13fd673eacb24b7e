import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ButtonProps;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="title" heading={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="quiet" compact style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -space.md, marginLeft: 'auto', marginRight: -space.lg },
});
