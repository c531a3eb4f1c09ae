import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { useRuntime } from '../services';
import { DeleteButton } from '../shell';
import type { AnalysisView } from './views';

interface DeleteAnalysisButtonProps {
  view: AnalysisView;
  onDeleted: () => void;
}

export function DeleteAnalysisButton({ view, onDeleted }: DeleteAnalysisButtonProps): ReactElement {
  const { t } = useWording();
  const { history } = useRuntime();
  const count = view.readings.length;
  return (
    <DeleteButton
      label={t('common.delete')}
      question={t('delete.analysisQuestion')}
      consequence={
        count > 0 ? t('delete.analysisAndReadingsGo', { count }) : t('delete.analysisGoes')
      }
      onDelete={() => history.deleteAnalysis(view.analysis.id)}
      onDeleted={onDeleted}
    />
  );
}
