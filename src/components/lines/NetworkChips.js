import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../common';

/** Selects one of `networks` by its id, or all of them with null. */
export function NetworkChips({ networks, selectedId, onSelect, style }) {
  const { t } = useTranslation('lines');
  const options = [{ id: null, name: t('networks.all') }, ...networks];
  return (
    <ChipRow role="radiogroup" aria-label={t('networks.label')} style={style}>
      {options.map(({ id, name }) => (
        <Chip key={name} role="radio" label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </ChipRow>
  );
}
