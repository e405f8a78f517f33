import { useState } from 'react';

import { ListRow, OptionSheet } from '../common';

/** A row that shows the selected `options`, and opens a sheet to change them. */
export function ChoiceRow({ icon, title, message, options, selectedValues, isMultiple, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  const summary = selectedOptions.map((option) => option.label).join(', ');

  function selectValue(value) {
    if (!isMultiple) setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        aria-label={`${title}, ${summary}`}
        icon={icon}
        title={title}
        value={summary}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        message={message}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
