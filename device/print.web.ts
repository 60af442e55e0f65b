// Prints from a hidden frame, because expo-print would print the app's own page.
let frame: HTMLIFrameElement | undefined;

export async function printHtml(html: string): Promise<void> {
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame = page;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
