export {ChoiceButtons, WithChoices} from './ChoiceButtons';
export {WhatTheyLike} from './LikedPartView';
export {LikePartButton} from './LikePartButton';
export {LikesYou} from './LikesYou';
export {LikesYouEntry, useHasWaitingLikes} from './LikesYouEntry';
export {showChoice} from './useChoose';
