import type {Feature} from '../../services/feature.ts';

export const feature: Feature = {
  async exportData({db}, userId) {
    const blocks = await db
      .selectFrom('blocks')
      .select(['targetId as userId', 'createdAt'])
      .where('ownerId', '=', userId)
      .execute();
    return {blocks};
  },
};
