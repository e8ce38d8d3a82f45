import { useTranslation } from 'react-i18next';
import type { CrowdLevel } from '../../../domain/crowd';
import { Badge } from '../ui/Badge';

export const CROWD_APPEARANCE = {
  quiet: { tone: 'positive', icon: 'person-outline' },
  moderate: { tone: 'accent', icon: 'people-outline' },
  crowded: { tone: 'negative', icon: 'people' },
} as const;

export function CrowdBadge({ level }: { level: CrowdLevel }) {
  const { t } = useTranslation();
  return <Badge label={t(`crowd.levels.${level}`)} {...CROWD_APPEARANCE[level]} />;
}
