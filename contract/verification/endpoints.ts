import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {idParams, instant} from '../common/schemas.ts';
import {photoErrors} from '../photos/endpoints.ts';
import {SELFIE_REASONS} from '../moderation/reasons.ts';

export const POSE_MINUTES = 10;
export const POSES_PER_DAY = 5;

export const HAND_POSES = [
  'thumb_up',
  'three_fingers',
  'palm_on_head',
  'finger_on_nose',
  'hold_ear',
  'fist_under_chin',
  'finger_on_eyebrow',
  'open_palm',
] as const;
/** For anyone who cannot, or would rather not, use a hand. */
export const FACE_POSES = [
  'one_eye_closed',
  'puffed_cheeks',
  'mouth_open',
  'look_up',
  'head_tilted',
  'eyes_closed_smile',
] as const;
export const POSES = [...HAND_POSES, ...FACE_POSES] as const;
export type Pose = (typeof POSES)[number];

export const verificationErrors = defineErrors('verification', {
  verification_not_open: {status: 409},
  pose_expired: {status: 409},
});

const verificationView = z.discriminatedUnion('status', [
  z.object({status: z.enum(['needs_photo', 'pending', 'verified'])}),
  z.object({status: z.literal('open'), lastRefusal: z.enum(SELFIE_REASONS).nullable()}),
  z.object({status: z.literal('posing'), id: z.string(), pose: z.enum(POSES), expiresAt: instant}),
]);
export type VerificationView = z.infer<typeof verificationView>;

export const getVerification = endpoint({
  method: 'GET',
  path: '/verification',
  summary: 'Where the member stands with selfie verification',
  access: 'member',
  about: ['verification', 'notices'],
  response: verificationView,
});

export const drawPose = endpoint({
  method: 'POST',
  path: '/verification/poses',
  summary: 'Draw a random pose, which replaces any unused one',
  access: 'member',
  changes: ['verification'],
  ifLost: 'receipt',
  body: z.object({faceOnly: z.boolean().optional()}),
  response: verificationView,
  errors: [verificationErrors.verification_not_open, commonErrors.rate_limited],
});

export const sendSelfie = endpoint({
  method: 'POST',
  path: '/verification/poses/{id}/selfie',
  summary: 'Answer a pose with a selfie, once',
  access: 'member',
  changes: ['verification'],
  ifLost: 'receipt',
  params: idParams,
  upload: true,
  response: verificationView,
  errors: [commonErrors.not_found, verificationErrors.pose_expired, ...Object.values(photoErrors)],
});
