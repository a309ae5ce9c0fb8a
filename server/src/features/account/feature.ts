import type {Feature} from '../../services/feature.ts';
import {eraseLateWrites} from './lateWrites.ts';
import {unlinkForgottenLeavers} from './unlinkDecisions.ts';

export const feature: Feature = {jobs: [eraseLateWrites, unlinkForgottenLeavers]};
