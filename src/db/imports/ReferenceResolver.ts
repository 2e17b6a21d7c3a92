import { v5 as createNameBasedUuid } from 'uuid';

import { normalizeSearchText } from '@/domain/text';
import { t } from '@/i18n';
import type { ConsignorIdentity } from '@/import/readConsignorRow';
import type { ItemRecord } from '@/import/readItemRow';
import type { ReadContext } from '@/import/RowReader';

import type { Db } from '../localDatabase';
import { categories, consignors, containers, type Consignor } from '../schema';

export type ConsignorDetails = Omit<Consignor, 'createdAt' | 'deletedAt'>;

/** Records that rows name and the shop lacks, with parents before their children. */
export interface NewReferences {
  categories: { id: string; name: string; parentId: string | null }[];
  containers: { id: string; name: string; locationId: string; code: string | null }[];
  consignors: ConsignorDetails[];
}

/** The same shop and `key` always give the same id, also on another device. */
export function deriveId(shopId: string, ...key: unknown[]): string {
  return createNameBasedUuid(JSON.stringify(key), shopId);
}

function buildKey(scopeId: string | null, name: string): string {
  return `${scopeId}/${normalizeSearchText(name)}`;
}

function listContactKeys({ email, phone }: Pick<Consignor, 'email' | 'phone'>): string[] {
  return [email?.toLowerCase() ?? '', phone?.replace(/\D/g, '') ?? ''];
}

/** Finds categories, containers, locations and consignors by name, and collects the missing ones. */
export class ReferenceResolver {
  private newReferences: NewReferences = { categories: [], containers: [], consignors: [] };
  private readonly categoryIds = new Map<string, string>();
  private readonly containerIds = new Map<string, string>();
  private readonly containerCodes = new Set<string>();
  private readonly consignorsById = new Map<string, ConsignorDetails>();
  private readonly consignorsByName = new Map<string, ConsignorDetails[]>();
  private readonly accountsByConsignorId = new Map<string, string>();
  private readonly storedIds = new Set<string>();
  private readonly locationIds: Map<string, string>;
  /** Many rows name one consignor, and each derivation is a SHA-1 hash. */
  private readonly derivedIdsByKey = new Map<string, string>();

  private constructor(private readonly context: ReadContext) {
    const { locations } = context.shop;
    this.locationIds = new Map(locations.map(({ id, name }) => [normalizeSearchText(name), id]));
  }

  static async load(db: Db, context: ReadContext): Promise<ReferenceResolver> {
    const resolver = new ReferenceResolver(context);
    for (const { id, name, parentId, deletedAt } of await db.select().from(categories)) {
      resolver.storedIds.add(id);
      if (!deletedAt) resolver.categoryIds.set(buildKey(parentId, name), id);
    }
    for (const { id, name, locationId, code, deletedAt } of await db.select().from(containers)) {
      resolver.storedIds.add(id);
      resolver.containerCodes.add(code);
      if (!deletedAt) resolver.containerIds.set(buildKey(locationId, name), id);
    }
    for (const consignor of await db.select().from(consignors)) {
      if (consignor.deletedAt) resolver.storedIds.add(consignor.id);
      else resolver.indexConsignor(consignor);
    }
    return resolver;
  }

  /** Returns the references collected since the last call. */
  takeNewReferences(): NewReferences {
    const references = this.newReferences;
    this.newReferences = { categories: [], containers: [], consignors: [] };
    return references;
  }

  resolveCategoryId(path: readonly string[]): string | null {
    return path.reduce<string | null>((parentId, name) => {
      const key = buildKey(parentId, name);
      const existingId = this.categoryIds.get(key);
      if (existingId) return existingId;
      const id = this.deriveUnusedId('category', key);
      this.categoryIds.set(key, id);
      this.newReferences.categories.push({ id, name, parentId });
      return id;
    }, null);
  }

  resolvePlacement(record: ItemRecord): { locationId: string; containerId: string | null } {
    const { answers, shop } = this.context;
    const namedLocationId = this.locationIds.get(normalizeSearchText(record.location ?? ''));
    const locationId = namedLocationId ?? answers.location ?? shop.defaultLocationId;
    const isLocationContainer = !namedLocationId && answers.unknownLocations === 'container';
    const name = record.container ?? (isLocationContainer ? record.location : null);
    const containerId = name && this.resolveContainerId(locationId, name, record.containerCode);
    return { locationId, containerId };
  }

  /** Returns null when several namesakes fit. `details` complete a consignor that is created. */
  resolveConsignor(
    identity: ConsignorIdentity,
    details: Pick<Consignor, 'iban' | 'address'> = { iban: null, address: null },
  ): { consignor: ConsignorDetails; isNew: boolean } | null {
    const { account, email, phone } = identity;
    const name = identity.name ?? t('import.accountName', { account: account ?? '' });
    // Its own id finds a consignor who was renamed after an earlier import.
    const id = account
      ? this.deriveUnusedId('account', account.toUpperCase())
      : this.deriveUnusedId('consignor', normalizeSearchText(name), ...listContactKeys(identity));
    const importedConsignor = this.consignorsById.get(id);
    const matches = importedConsignor ? [importedConsignor] : this.findNamesakes(name, identity);
    if (matches.length > 1) return null;

    const consignor = matches[0] ?? { id, name, email, phone, ...details };
    if (account) this.accountsByConsignorId.set(consignor.id, account);
    if (matches.length === 0) {
      this.indexConsignor(consignor);
      this.newReferences.consignors.push(consignor);
    }
    return { consignor, isNew: matches.length === 0 };
  }

  private findNamesakes(name: string, identity: ConsignorIdentity): ConsignorDetails[] {
    const { account } = identity;
    const contactKeys = listContactKeys(identity);
    const isBlankCompatible = !this.context.table.isRelotExport;
    return (this.consignorsByName.get(normalizeSearchText(name)) ?? []).filter(
      (namesake) =>
        (!account || (this.accountsByConsignorId.get(namesake.id) ?? account) === account) &&
        listContactKeys(namesake).every(
          (key, index) =>
            key === contactKeys[index] || (isBlankCompatible && !(key && contactKeys[index])),
        ),
    );
  }

  private indexConsignor(consignor: ConsignorDetails): void {
    const key = normalizeSearchText(consignor.name);
    this.consignorsById.set(consignor.id, consignor);
    this.consignorsByName.set(key, [...(this.consignorsByName.get(key) ?? []), consignor]);
  }

  private resolveContainerId(locationId: string, name: string, code: string | null): string {
    const key = buildKey(locationId, name);
    const existingId = this.containerIds.get(key);
    if (existingId) return existingId;
    const id = this.deriveUnusedId('container', key);
    const unusedCode = code !== null && !this.containerCodes.has(code) ? code : null;
    if (unusedCode) this.containerCodes.add(unusedCode);
    this.containerIds.set(key, id);
    this.newReferences.containers.push({ id, name, locationId, code: unusedCode });
    return id;
  }

  /** Skips the ids of records that an earlier import created and that no longer match. */
  private deriveUnusedId(...key: string[]): string {
    const cacheKey = JSON.stringify(key);
    const id = this.derivedIdsByKey.get(cacheKey) ?? deriveId(this.context.shop.id, ...key);
    this.derivedIdsByKey.set(cacheKey, id);
    return this.storedIds.has(id) ? this.deriveUnusedId(...key, id) : id;
  }
}
