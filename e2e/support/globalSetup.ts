import {servePreview} from '../../dev/tooling/previewServer';

export default async function startPreviewServer() {
  const server = await servePreview();
  return () => void server.close();
}
