/** Means something in a spreadsheet, HTML, XML, i18next, a LIKE pattern and a path. */
export const AWKWARD_TEXT = `=1+1 <i id="x">&amp;' {{count}} $t(common.save) $& 5%_ ../茶碗`;

/** Adds what would start a header, a record or a column, and what no font or XML file can hold. */
export const AWKWARD_LINES = `${AWKWARD_TEXT}\r\nBcc: other@example.com\r\n\t|;]]>\u0007\u001b😀 end`;
