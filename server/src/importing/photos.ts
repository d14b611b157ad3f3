import { mkdtemp, readFile, realpath, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { isAbsolute, join, relative, resolve, sep } from 'node:path';
import { MAX_PHOTO_BYTES } from '@toptan/contract/listing';
import { forEachAtOnce } from '../at-once';
import { photoFolder, type PhotoStorage } from '../photos/storage';
import { Refusal } from '../refusal';
import { BadLine, quoted, type Fault } from './faults';
import { addTo } from './group-by';
import type { ListedProduct, ListedRow } from './listed';

const AT_ONCE = 4;

function isInside(folder: string, path: string): boolean {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

/** A seller's list must not publish the operator's other files, by `..` or by a link. */
async function locate(folder: string, name: string): Promise<string> {
  if (/^(https?:|www\.)/i.test(name)) {
    throw new BadLine('photos are files beside the list, not web addresses. To leave them out, add --column photos=');
  }
  const named = resolve(folder, name.replaceAll('\\', '/'));
  const path = await realpath(named).catch(() => named);
  if (!isInside(folder, path)) throw new BadLine(`the photo ${quoted(name)} is outside the list's folder`);
  const facts = await stat(path).catch(() => undefined);
  if (!facts?.isFile()) throw new BadLine(`the photo ${quoted(name)} is not in the list's folder`);
  if (facts.size > MAX_PHOTO_BYTES)
    throw new BadLine(`the photo ${quoted(name)} is over ${MAX_PHOTO_BYTES / 2 ** 20} MB`);
  return path;
}

/** The photos that a list names. Each file is read once, however many rows name it. */
export class ListedPhotos {
  private readonly linesByName = new Map<string, number[]>();
  private paths = new Map<string, string>();

  constructor(
    rows: ListedRow[],
    private readonly faults: Fault[],
  ) {
    for (const { photos, line } of rows) for (const name of photos ?? []) addTo(this.linesByName, name, line);
  }

  get count(): number {
    return this.linesByName.size;
  }

  async locateIn(listFolder: string): Promise<void> {
    const folder = await realpath(listFolder);
    this.paths = await this.forEachName((name) => locate(folder, name));
  }

  /** Stores the photos, and gives the products their stored names in place of the list's. */
  async store(storage: PhotoStorage, products: ListedProduct[], onProgress: (done: number) => void): Promise<void> {
    let done = 0;
    const stored = await this.forEachName(async (name) => {
      try {
        return await storage.save(await readFile(this.paths.get(name) ?? ''));
      } catch (error) {
        throw error instanceof Refusal ? new BadLine(`the photo ${quoted(name)} is not a readable picture`) : error;
      } finally {
        onProgress(++done);
      }
    });
    for (const product of products) {
      product.photos &&= [...new Set(product.photos.flatMap((name) => stored.get(name) ?? []))];
    }
  }

  private async forEachName(work: (name: string) => Promise<string>): Promise<Map<string, string>> {
    const results = new Map<string, string>();
    await forEachAtOnce(AT_ONCE, this.linesByName, async ([name, lines]) => {
      try {
        results.set(name, await work(name));
      } catch (error) {
        if (!(error instanceof BadLine)) throw error;
        for (const line of lines) this.faults.push({ line, cause: error.message });
      }
    });
    return results;
  }
}

/** Lets a dry run try the photos and learn their names without keeping them. */
export async function withScratchStorage(work: (storage: PhotoStorage) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'toptan-photos-'));
  await work(photoFolder(folder)).finally(() => rm(folder, { recursive: true, force: true }));
}
