import type {Generated, JSONColumnType} from 'kysely';
import type {HeightRange} from '#contract/catalogue/heights';
import type {Gender, RejectionReason, SpokenLanguage} from '#contract/catalogue/ids';
import type {Crop} from '#contract/photos/crop';
import type {Caption, PromptAnswer, ReviewStatus, RevisionContent} from '#contract/profile/views';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** What needs review. Others see a profile's approved revision; its owner, the latest. */
    profileRevisions: Required<Omit<RevisionContent, 'prompts' | 'captions' | 'languages'>> & {
      id: Generated<string>;
      userId: string;
      reviewStatus: ReviewStatus;
      rejectReason: RejectionReason | null;
      /** What the member gave before they last changed it, for moderators. */
      formerBirthDate: string | null;
      createdAt: Date;
      /** The town's centre. */
      lat: number;
      lng: number;
      prompts: JSONColumnType<PromptAnswer[], string | undefined>;
      captions: JSONColumnType<Caption[], string | undefined>;
      languages: Generated<SpokenLanguage[]>;
      /** Follows from `heightCm`. */
      heightRange: HeightRange | null;
    };

    /** What applies at once. */
    profiles: {
      userId: string;
      latestRevisionId: string;
      /** Null until the first approval, and again while taken down. */
      approvedRevisionId: string | null;
      seekingGender: Gender[];
      ageMin: number;
      ageMax: number;
      maxDistanceKm: number | null;
      ownCountryOnly: Generated<boolean>;
      hideAge: Generated<boolean>;
      hiddenFromSearch: Generated<boolean>;
      paused: Generated<boolean>;
      openToFriendship: Generated<boolean>;
      incognito: Generated<boolean>;
      hideLastActive: Generated<boolean>;
      /** When religion and the gender sought were consented to; null once withdrawn. */
      consentedAt: Date | null;
      createdAt: Date;
      firstApprovedAt: Date | null;
      takenDownAt: Date | null;
      verifiedAt: Date | null;
      boostedUntil: Date | null;
    };

    photos: {
      id: Generated<string>;
      userId: string;
      /** Null while it is uploaded but not on the profile. The lowest approved one is the main. */
      position: number | null;
      reviewStatus: Generated<ReviewStatus>;
      rejectReason: RejectionReason | null;
      /** It was among the approved photos when the member's selfie was accepted. */
      vouchedFor: Generated<boolean>;
      blurhash: string;
      /** What the card and thumbnail were cut to; null for the middle. */
      crop: Crop | null;
      /** 64 characters, each `0` or `1`. */
      perceptualHash: string;
      /** False while no other account has uploaded a photo that nearly matches. */
      mayHaveLookalike: Generated<boolean>;
      createdAt: Date;
    };

    blocks: {ownerId: string; targetId: string; createdAt: Date};

    /** What the owner did that lets the target see them in incognito. `accepted` is of a date. */
    acquaintances: {
      ownerId: string;
      targetId: string;
      via: 'wrote' | 'friend' | 'liked' | 'accepted';
    };
  }
}
