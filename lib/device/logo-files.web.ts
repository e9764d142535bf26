// Cache Storage, since in localStorage one logo could take a quarter of the room that projects have.
const logos = () => caches.open('logos');

export async function readLogoFile(hash: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const stored = await (await logos()).match(`/logos/${hash}`);
  return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
}

export async function writeLogoFile(hash: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  await (await logos()).put(`/logos/${hash}`, new Response(bytes));
}

export async function removeLogoFile(hash: string): Promise<void> {
  await (await logos()).delete(`/logos/${hash}`);
}
