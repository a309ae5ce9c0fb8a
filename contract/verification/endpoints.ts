import * as z from 'zod';
import {endpoint} from '../common/endpoint.ts';
import {commonErrors, defineErrors} from '../common/errors.ts';
import {idParams, instant} from '../common/schemas.ts';
import type {Wording} from '../common/wording.ts';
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

export const POSE_LABELS: Record<Pose, Wording> = {
  thumb_up: {en: 'Hold a thumb up beside your cheek', pl: 'Unieś kciuk obok policzka'},
  three_fingers: {en: 'Show three fingers beside your face', pl: 'Pokaż trzy palce obok twarzy'},
  palm_on_head: {en: 'Lay your palm on top of your head', pl: 'Połóż dłoń na czubku głowy'},
  finger_on_nose: {en: 'Touch your nose with one finger', pl: 'Dotknij nosa jednym palcem'},
  hold_ear: {en: 'Hold one of your ears', pl: 'Złap się za ucho'},
  fist_under_chin: {en: 'Rest your chin on your fist', pl: 'Oprzyj brodę na pięści'},
  finger_on_eyebrow: {en: 'Touch an eyebrow with one finger', pl: 'Dotknij palcem brwi'},
  open_palm: {en: 'Show an open palm beside your face', pl: 'Pokaż otwartą dłoń obok twarzy'},
  one_eye_closed: {en: 'Close one eye', pl: 'Zamknij jedno oko'},
  puffed_cheeks: {en: 'Puff out your cheeks', pl: 'Nadmij policzki'},
  mouth_open: {en: 'Open your mouth as if saying “oh”', pl: 'Otwórz usta jak przy głosce „o”'},
  look_up: {en: 'Face the camera and look up', pl: 'Zwróć twarz do aparatu i spójrz w górę'},
  head_tilted: {en: 'Tilt your head to one shoulder', pl: 'Przechyl głowę w stronę ramienia'},
  eyes_closed_smile: {en: 'Smile with both eyes closed', pl: 'Zamknij oczy i uśmiechnij się'},
};

export const verificationErrors = defineErrors({
  verification_not_open: {
    status: 409,
    en: 'You can start once a photo of yours is approved and no selfie is waiting.',
    pl: 'Weryfikację można zacząć, gdy masz zatwierdzone zdjęcie i żadne selfie nie czeka na sprawdzenie.',
  },
  pose_expired: {
    status: 409,
    en: 'This pose is no longer valid. Ask for a new one.',
    pl: 'Ta poza jest już nieważna. Wylosuj nową.',
  },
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
  response: verificationView,
});

export const drawPose = endpoint({
  method: 'POST',
  path: '/verification/poses',
  summary: 'Draw a random pose, which replaces any unused one',
  access: 'member',
  body: z.object({faceOnly: z.boolean().optional()}),
  response: verificationView,
  errors: [verificationErrors.verification_not_open, commonErrors.rate_limited],
});

export const sendSelfie = endpoint({
  method: 'POST',
  path: '/verification/poses/{id}/selfie',
  summary: 'Answer a pose with a selfie, once',
  access: 'member',
  params: idParams,
  upload: true,
  response: verificationView,
  errors: [commonErrors.not_found, verificationErrors.pose_expired, ...Object.values(photoErrors)],
});
