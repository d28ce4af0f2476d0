import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Section } from '../../components/Section';
import { buildTimeline, type MenuItem } from '../../domain/menu';
import { formatLeadTime } from '../../i18n/formatQuantities';
import { joinDetails, joinNames } from '../../i18n/joinText';

/** "Get ahead": what to start early. Renders nothing when the recipes have no such step. */
export function Timeline({ items }: { items: readonly MenuItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const groups = buildTimeline(items);
  if (groups.length === 0) return null;

  return (
    <Section label={t('lists.getAhead')}>
      <RowGroup>
        {groups.map(({ leadTimeHours, steps }) => (
          <View key={leadTimeHours} style={[layoutStyles.groupRow, styles.group]}>
            <AppText variant="metadata" tone="warning">
              {formatLeadTime(t, leadTimeHours)}
            </AppText>
            {steps.map(({ text, isOptional, recipes }) => {
              const names = recipes.map(({ name }) => name);
              const detail = joinDetails(
                isOptional && t('recipes.optional'),
                items.length > 1 && joinNames(t, names),
              );
              return (
                <View key={text}>
                  <AppText>{text}</AppText>
                  {detail !== '' && (
                    <AppText variant="caption" tone="neutral">
                      {detail}
                    </AppText>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
