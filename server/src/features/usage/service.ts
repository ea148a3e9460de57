import type { Page, PageQuery } from '@vlm/contract/common';
import type { CourseUsage, DiskUsage } from '@vlm/contract/usage';
import { diskSpace } from '../../adapters/storage';
import { courseFolder } from '../../adapters/storage/storage';
import type { Context } from '../../context';
import { paginate } from '../../db/paging';
import type { CourseRow } from '../../db/tables/core';
import { type Caller, requireAdmin } from '../access';

export async function describeDisk({ config }: Context, caller: Caller): Promise<DiskUsage> {
  requireAdmin(caller);
  const { usedBytes, freeBytes } = await diskSpace(config);
  return { mediaOn: config.S3_BUCKET ? 's3' : 'disk', usedBytes, freeBytes };
}

/** Measured in the store itself, so renditions and unfinished uploads count too. */
async function measure({ storage }: Context, { id, name, deletedAt }: CourseRow): Promise<CourseUsage> {
  const folder = courseFolder(id);
  const usage = { id, name, deleted: deletedAt !== null, videoBytes: 0, fileBytes: 0 };
  for await (const { key, sizeBytes } of storage.list(folder))
    usage[key.startsWith(`${folder}/files/`) ? 'fileBytes' : 'videoBytes'] += sizeBytes;
  return usage;
}

/** Deleted courses are listed too: they hold their media until they are purged. */
export async function listCourseUsage(
  ctx: Context,
  caller: Caller,
  query: PageQuery,
): Promise<Page<CourseUsage>> {
  requireAdmin(caller);
  const courses = ctx.db.selectFrom('courses').selectAll().where('institutionId', '=', caller.institutionId);
  const page = await paginate(courses, query, ['sortName', 'id']);
  return { ...page, items: await Promise.all(page.items.map((course) => measure(ctx, course))) };
}
