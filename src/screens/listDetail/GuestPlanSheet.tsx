import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { BottomSheet } from '../../components/BottomSheet';
import { setRecipeServings } from '../../domain/lists';
import type { MenuItem } from '../../domain/menu';
import { parseServingsForGuests } from '../../domain/scaling';
import { useActions } from '../../hooks/useAppStore';
import { DEFAULT_SCALE_TEXTS, ScaleFields } from '../shared/ScaleFields';

interface GuestPlanSheetProps {
  listId: string;
  items: readonly MenuItem[];
  onDismiss: () => void;
}

/** Sets the servings of every recipe on a menu from one guest count. */
export function GuestPlanSheet({ listId, items, onDismiss }: GuestPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { editList } = useActions();
  const [texts, setTexts] = useState(DEFAULT_SCALE_TEXTS);
  const result = parseServingsForGuests(texts.guests, texts.cupsEach, items.length);

  function applyServings(servings: number): void {
    onDismiss();
    void editList(listId, (current) =>
      items.reduce((list, { recipe }) => setRecipeServings(list, recipe.id, servings), current),
    );
  }

  return (
    <BottomSheet
      title={t('lists.guestPlan.title')}
      onDismiss={onDismiss}
      footer={
        <AppButton
          label={
            result.isValid
              ? t('lists.guestPlan.apply', { count: result.servings })
              : t('lists.guestPlan.applyDisabled')
          }
          isDisabled={!result.isValid}
          onPress={() => result.isValid && applyServings(result.servings)}
        />
      }
    >
      <ScaleFields
        fields={['guests', 'cupsEach']}
        texts={texts}
        onChangeTexts={setTexts}
        result={result}
        hint={t('lists.guestPlan.hint', { count: items.length })}
      />
    </BottomSheet>
  );
}
