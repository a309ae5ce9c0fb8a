import type {Generated} from 'kysely';
import type {SelfieReason} from '#contract/moderation/reasons';
import type {Pose} from '#contract/verification/endpoints';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** A member's latest attempt. */
    verifications: {
      userId: string;
      id: string;
      pose: Pose;
      expiresAt: Date;
      /** Here rather than in the media store, so that it goes in the decision's own transaction. */
      selfie: Uint8Array | null;
      sentAt: Date | null;
      refusedFor: SelfieReason | null;
    };

    /** All that outlasts a selfie: 64 bits that match a copy of the picture, and no other of the face. */
    selfieHashes: {id: Generated<string>; userId: string; perceptualHash: string; sentAt: Date};
  }
}
