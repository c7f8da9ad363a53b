/** Answers the file picker that "Choose file" opens. `content` is text or bytes. */
export async function chooseFile(app, name, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose file');
  await (await chooser).setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(content)});
}

export async function matchColumn(app, header, fieldName) {
  await app.getRow(header).click();
  await app.getText(fieldName).click();
}
