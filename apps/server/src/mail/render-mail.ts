import escapeHtml from "escape-html";

export interface MailRow {
  label: string;
  value: string;
}

export type MailBlock =
  | { kind: "paragraph" | "figure" | "footnote"; text: string }
  | { kind: "link"; text: string; url: string }
  | { kind: "table"; rows: readonly MailRow[]; total?: MailRow };

// Inline, because many email clients drop style sheets.
const STYLES = {
  page: "max-width:520px;margin:0 auto;padding:24px;color:#121317;background:#FFFFFF;font:16px/24px 'IBM Plex Sans',Helvetica,Arial,sans-serif",
  sender: "margin:0;padding-bottom:12px;border-bottom:1px solid #121317;font-weight:600",
  paragraph: "margin:16px 0;white-space:pre-line",
  figure: "margin:24px 0;font-size:32px;font-weight:600;letter-spacing:4px",
  footnote: "margin:16px 0;font-size:13px;line-height:20px;color:#5B6069",
  link: "display:inline-block;margin:8px 0;padding:12px 20px;border-radius:2px;color:#FFFFFF;background:#121317;font-weight:600;text-decoration:none",
  table: "width:100%;margin:16px 0;border-collapse:collapse;font-size:14px;line-height:20px",
  row: "border-bottom:1px solid #E2E3E6;vertical-align:top",
  label: "padding:8px 12px 8px 0",
  value: "padding:8px 0;text-align:right",
};

function renderRow({ label, value }: MailRow, rowStyle: string): string {
  const labelCell = `<td style="${STYLES.label}">${escapeHtml(label)}</td>`;
  const valueCell = `<td style="${STYLES.value}">${escapeHtml(value)}</td>`;
  return `<tr style="${rowStyle}">${labelCell}${valueCell}</tr>`;
}

function renderBlock(block: MailBlock): string {
  switch (block.kind) {
    case "link":
      return `<a href="${escapeHtml(block.url)}" style="${STYLES.link}">${escapeHtml(block.text)}</a>`;
    case "table": {
      const rows = block.rows.map((row) => renderRow(row, STYLES.row));
      if (block.total) rows.push(renderRow(block.total, "font-weight:600"));
      return `<table style="${STYLES.table}">${rows.join("\n")}</table>`;
    }
    default:
      return `<p style="${STYLES[block.kind]}">${escapeHtml(block.text)}</p>`;
  }
}

/** The one email layout. Every text is escaped here, so callers pass plain text. */
export function renderMail(sender: string, blocks: readonly MailBlock[]): string {
  return `
    <div style="${STYLES.page}">
      <p style="${STYLES.sender}">${escapeHtml(sender)}</p>
      ${blocks.map(renderBlock).join("\n")}
    </div>`;
}
