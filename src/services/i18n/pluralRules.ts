// Hermes has no plural rules, and without them Polish plurals go wrong silently.
import 'intl-pluralrules';
