export const gzip = (text: string): Promise<ArrayBufferLike> =>
  new Response(new Response(text).body?.pipeThrough(new CompressionStream('gzip'))).arrayBuffer();
