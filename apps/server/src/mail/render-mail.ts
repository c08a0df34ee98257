import escapeHtml from "escape-html";

export type MailBlock =
  | { kind: "paragraph" | "figure" | "footnote"; text: string }
  | { kind: "link"; text: string; url: string };

const BLOCK_STYLES = {
  paragraph: "font-size:16px;line-height:24px",
  link: "font-size:16px;line-height:24px;font-weight:600",
  figure: "font-size:32px;font-weight:600;letter-spacing:4px",
  footnote: "font-size:13px;line-height:20px;color:#5B6069",
};

function renderBlock(block: MailBlock): string {
  const text = escapeHtml(block.text);
  const content = block.kind === "link" ? `<a href="${escapeHtml(block.url)}">${text}</a>` : text;
  return `<p style="margin:16px 0;white-space:pre-line;${BLOCK_STYLES[block.kind]}">${content}</p>`;
}

/** The one email layout. Every text is escaped here, so callers pass plain text. */
export function renderMail(sender: string, blocks: readonly MailBlock[]): string {
  const paragraphs = blocks.map(renderBlock);
  return `
    <div style="max-width:520px;margin:0 auto;padding:24px;color:#121317;font-family:'IBM Plex Sans',Helvetica,Arial,sans-serif">
      <p style="margin:0;padding-bottom:12px;border-bottom:1px solid #121317;font-weight:600">${escapeHtml(sender)}</p>
      ${paragraphs.join("\n")}
    </div>`;
}
