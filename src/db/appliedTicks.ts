import { appliedTickSchema } from '../types/appliedTick';
import { defineTable } from './table';

export const appliedTicksTable = defineTable('appliedTicks', appliedTickSchema);
