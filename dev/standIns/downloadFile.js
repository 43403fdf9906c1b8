/** Stands in for the share sheet. */
export async function downloadFile({ name, content, mimeType }) {
  const link = window.document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}
