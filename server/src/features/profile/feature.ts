import {ownProfile} from '#contract/profile/views';
import type {Feature} from '../../services/feature.ts';
import {loadOwnProfile} from './ownProfile.ts';

// Photos have their own section, which names files in the archive rather than expiring URLs.
const exportedProfile = ownProfile.omit({photos: true}).nullable();

export const feature: Feature = {
  async exportData(deps, userId) {
    return {profile: exportedProfile.parse(await loadOwnProfile(deps.db, deps, userId))};
  },
};
