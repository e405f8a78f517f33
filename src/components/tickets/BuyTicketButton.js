import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimetable } from '../../hooks/timetable/useTimetable';
import { usePlatform } from '../../hooks/usePlatform';
import { openFirstTarget } from '../../services/ticketService';
import { listRiddenNetworks, listTicketTargets } from '../../utils/tickets/ticketLinks';
import { Button, OptionSheet, useToast } from '../common';

function buildNetworkOption(network, t) {
  const { appName, webUrl } = network.ticketing;
  const option = { value: network.id, label: network.name };
  if (appName) return { ...option, icon: Smartphone, detail: t('app', { appName }) };
  return { ...option, icon: Globe, detail: webUrl ? t('website') : t('noOnlineSales') };
}

/** Opens the ticketing of the itinerary's network, or asks for the network when it rides several. */
export function BuyTicketButton({ itinerary, style }) {
  const { t } = useTranslation('tickets');
  const { linking, system } = usePlatform();
  const showToast = useToast();
  const timetable = useTimetable();
  const [isChoosing, setIsChoosing] = useState(false);
  const networks = listRiddenNetworks(itinerary, timetable);
  if (networks.length === 0) return null;

  async function openTicketing(networkId) {
    setIsChoosing(false);
    const { name, ticketing } = timetable.getNetwork(networkId);
    const isOpened = await openFirstTarget(linking, listTicketTargets(ticketing, system.name));
    if (!isOpened) showToast({ message: t('failure', { network: name }) });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Ticket}
        label={t('buy')}
        style={style}
        onPress={() => (networks.length > 1 ? setIsChoosing(true) : openTicketing(networks[0].id))}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t('choice.title')}
        message={t('choice.message', { networkCount: networks.length })}
        options={networks.map((network) => buildNetworkOption(network, t))}
        onSelect={openTicketing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
