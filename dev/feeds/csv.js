/** Formats objects that have the same keys as CSV, with a header row. */
function formatCsv(rows, separator = ',') {
  const formatField = (value) => {
    const text = String(value);
    return text.includes(separator) || /["\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  };
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((fields) => `${fields.map(formatField).join(separator)}\n`)
    .join('');
}

module.exports = { formatCsv };
