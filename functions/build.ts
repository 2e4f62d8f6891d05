import { buildSync } from 'esbuild';
import { createBundleOptions } from './bundle';

buildSync(createBundleOptions(__dirname));
