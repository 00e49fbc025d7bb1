import type { ReactElement } from 'react';
import { weekdayNames } from '@domain/time';
import { saveDayOff } from '@/api/users';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMember';
import { language, t } from '@/i18n';
import { radius, themedStyles } from '@/theme';

export function DaysOff(): ReactElement {
  const styles = useStyles();
  const { daysOff } = useMember().user;
  const toggle = useAction((weekday: number) => saveDayOff(weekday, !daysOff.includes(weekday)));
  return (
    <Card title={t('settings.daysOff')}>
      <Row wrap>
        {weekdayNames(language()).map((name, weekday) => {
          const isOff = daysOff.includes(weekday);
          return (
            <Tap
              key={name}
              role="checkbox"
              aria-checked={isOff}
              onPress={() => toggle.run(weekday)}
              style={[styles.day, isOff && styles.off]}
            >
              <Text variant="label" color={isOff ? 'onPrimary' : 'neutral'} center>
                {name}
              </Text>
            </Tap>
          );
        })}
      </Row>
      <Text variant="small" color="muted">
        {t('settings.daysOffHelp')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { flexBasis: '22%', borderRadius: radius.md, backgroundColor: colors.neutralTint },
  off: { backgroundColor: colors.primary },
}));
