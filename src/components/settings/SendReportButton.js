import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApi } from '../../hooks/useApi';
import { sendErrorReport } from '../../store/diagnostics';
import { AppText, Button } from '../common';

export function SendReportButton({ error }) {
  const { t } = useTranslation('settings');
  const api = useApi();
  const dispatch = useDispatch();
  const { mutate, isPending, isSuccess, isError } = useMutation({
    mutationFn: () => dispatch(sendErrorReport(api, error)),
    networkMode: 'always',
  });
  useAnnouncement((isSuccess && t('report.sent')) || (isError && t('report.failure')));

  return (
    <>
      <Button
        variant="secondary"
        icon={isSuccess ? Check : Send}
        label={t(isSuccess ? 'report.sent' : 'report.send')}
        disabled={isSuccess}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <AppText variant="caption" color={isError ? 'error' : 'textSecondary'} align="center">
        {t(isError ? 'report.failure' : 'report.contents')}
      </AppText>
    </>
  );
}
