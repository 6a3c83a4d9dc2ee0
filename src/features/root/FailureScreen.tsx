import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { commonStrings } from '@/i18n/commonStrings';
import { rootStrings } from '@/i18n/rootStrings';

import { AppTheme } from './AppTheme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs no store, so it renders when the database or a screen has failed. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <AppTheme preference="system">
      <Screen>
        <EmptyState
          icon="alert-circle"
          title={title}
          message={message}
          action={{ label: commonStrings.retry, onPress: onRetry }}
        />
      </Screen>
    </AppTheme>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FailureScreen
      title={rootStrings.crashTitle}
      message={rootStrings.crashMessage}
      onRetry={() => void retry()}
    />
  );
}
