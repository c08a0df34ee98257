/** A signature is an SVG path of straight lines, in whole coordinates within this box. */
export const SIGNATURE_BOX = { width: 600, height: 300, strokeWidth: 4 };

export const SIGNATURE_PATTERN = /^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})+$/;
