import type {Gender, Goal} from '#contract/catalogue/ids';
import type {DealBreakers} from '#contract/dealBreakers/endpoints';
import type {ChoiceAnswers} from '#contract/discovery/choices';
import type {Home} from './places.ts';

/** What matching knows about a member. */
export interface Matchable extends ChoiceAnswers, Home {
  userId: string;
  gender: Gender;
  birthDate: string;
  hideAge: boolean;
  goal: Goal;
  values: readonly string[];
  interests: readonly string[];
  languages: readonly string[];
  seekingGender: readonly Gender[];
  dealBreakers: DealBreakers;
  ageMin: number;
  ageMax: number;
  maxDistanceKm: number | null;
  ownCountryOnly: boolean;
}

/** A member whom others can find, by their approved revision. Times are Unix seconds. */
export interface Listing extends Matchable {
  /** Profiles are numbered as they are made, and no number is used twice. */
  number: number;
  hasPhotos: boolean;
  verified: boolean;
  hiddenFromSearch: boolean;
  openToFriendship: boolean;
  incognito: boolean;
  /** The Warsaw day of their last visit. */
  activeOn: string;
  hideLastActive: boolean;
  joinedAt: number;
  boostedUntil: number | null;
}
