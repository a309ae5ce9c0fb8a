import type {Feature} from '../../services/feature.ts';
import {unlinkForgottenLeavers} from './unlinkDecisions.ts';

export const feature: Feature = {jobs: [unlinkForgottenLeavers]};
