import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';

interface FailureScreenProps {
  cause: 'crash' | 'storage';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          scene="error"
          title={t(`common.failure.${cause}.title`)}
          message={t(`common.failure.${cause}.message`)}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      </ScreenScrollView>
    </Screen>
  );
}
