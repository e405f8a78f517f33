import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { useDeletionRequest } from '../../hooks/settings/useDeletionRequest';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Banner, ListRow } from '../common';

export function DeletionRequestRow() {
  const { t } = useTranslation('settings');
  const { status, sendRequest } = useDeletionRequest();
  const isAccepted = status === 'accepted';
  useChangeAnnouncement(t(`deletionRequest.${status === 'pending' ? 'pendingTitle' : status}`));

  return (
    <>
      <ListRow
        icon={isAccepted ? ShieldCheck : Shield}
        tone={isAccepted ? 'primary' : 'neutral'}
        title={t('deletionRequest.title')}
        subtitle={
          <AppText variant="caption" color={isAccepted ? 'primary' : 'textSecondary'}>
            {t(`deletionRequest.${status === 'pending' ? 'none' : status}`)}
          </AppText>
        }
        aria-busy={status === 'sending'}
        disabled={status === 'sending'}
        onPress={() => sendRequest()}
      />
      {status === 'pending' && (
        <Banner
          icon={ShieldAlert}
          title={t('deletionRequest.pendingTitle')}
          message={t('deletionRequest.pendingMessage')}
          action={{ label: t('common:actions.retry'), onPress: () => sendRequest() }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
