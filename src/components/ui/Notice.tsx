import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { useTone, type Tone } from './tone';

interface NoticeProps extends PropsWithChildren {
  text: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

export function Notice({
  text,
  detail,
  icon = 'alert-circle-outline',
  tone = 'negative',
  children,
}: NoticeProps) {
  const { color, background } = useTone(tone);
  useAnnouncement(tone === 'negative' ? text : undefined);
  return (
    <Column
      gap={8}
      role={tone === 'negative' ? 'alert' : 'status'}
      style={[styles.notice, background]}
    >
      <Row>
        <Icon name={icon} color={color} />
        <Column fills gap={0}>
          <AppText variant="label" color={color}>
            {text}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color={color}>
              {detail}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADII.row },
});
