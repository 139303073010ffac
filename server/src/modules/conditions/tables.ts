import type { HourlyConditions } from '@atiya/core/schemas/conditions';

export type ForecastLocation = { locationKey: string; lat: number; lng: number };

export type ConditionsTables = { conditions: ForecastLocation & HourlyConditions };
