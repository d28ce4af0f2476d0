import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { layoutStyles } from '../../components/layoutStyles';
import { OptionPicker } from '../../components/OptionPicker';
import { UNIT_SYSTEMS } from '../../domain/settings';
import { useActions, useAppState } from '../../hooks/useAppStore';

export function UnitsSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const { changeSetting } = useActions();
  const units = useAppState((state) => state.settings.units);
  return (
    <BottomSheet
      title={t('settings.units')}
      onDismiss={onDismiss}
      footer={<AppButton label={t('common.done')} onPress={onDismiss} />}
    >
      <View style={layoutStyles.cardStack}>
        <OptionPicker
          label={t('settings.units')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.unitSystems.${value}`),
          }))}
          selectedValue={units}
          onSelect={(value) => changeSetting('units', value)}
        />
        <AppText tone="neutral">{t(`settings.unitDescriptions.${units}`)}</AppText>
      </View>
    </BottomSheet>
  );
}
