import {config} from 'zod';

// The content policy forbids `eval`, and reports even zod's check for whether it may use it.
config({jitless: true});
