import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { readCalendarExports } from '@/src/db/calendarExports';
import {
  type CalendarExport,
  type CalendarState,
  getCalendarState,
} from '@/src/domain/calendarExport';
import type { Plan } from '@/src/domain/plan';
import { getPlanStatus } from '@/src/domain/planProgress';
import { useServices } from '@/src/services';
import {
  type CalendarContext,
  deleteOrphanedEvents,
  exportPlan,
  refreshExportedPlan,
  removePlanFromCalendar,
} from '@/src/sync/planCalendar';

import { useDatabases } from './databases';
import { PLANS_KEY } from './plans';
import { usePlanText } from './planText';

const CALENDAR_EXPORTS_KEY = ['calendarExports'];
const CALENDAR_WRITE_KEY = ['calendarWrite'];

export type CalendarChange = 'export' | 'remove';
type CalendarOutcome = 'done' | 'denied';

function useCalendarContext(): CalendarContext {
  const { userDatabase } = useDatabases();
  const { calendar } = useServices();
  return { userDatabase, calendar, text: usePlanText() };
}

function useCalendarExport(planId: string): UseQueryResult<CalendarExport | undefined> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: CALENDAR_EXPORTS_KEY,
    queryFn: () => readCalendarExports(userDatabase),
    select: (calendarExports) => calendarExports.find((other) => other.planId === planId),
  });
}

export function useCalendarState(plan: Plan): CalendarState {
  return getCalendarState(plan, useCalendarExport(plan.id).data);
}

/**
 * True for a scheduled plan that a restore brought without its event ids. A synced calendar may
 * still have those events, and no edit can update them.
 */
export function useIsCalendarUnlinked(plan: Plan, now: Date): boolean {
  const { data: calendarExport, isSuccess } = useCalendarExport(plan.id);
  return isSuccess && !calendarExport && getPlanStatus(plan, now) === 'scheduled';
}

export function useIsWritingCalendar(): boolean {
  return useIsMutating({ mutationKey: CALENDAR_WRITE_KEY }) > 0;
}

/** Its failure shows no notice: the plan screen reports it, with the calendar's state. */
function useCalendarWrite<Result, Input>(
  write: (context: CalendarContext, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const context = useCalendarContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: CALENDAR_WRITE_KEY,
    mutationFn: (input) => write(context, input),
    meta: { isErrorHandled: () => true },
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: CALENDAR_EXPORTS_KEY }),
        queryClient.invalidateQueries({ queryKey: PLANS_KEY }),
      ]),
  });
}

/** Asks for the calendar permission, then exports the plan or removes its events. */
export function useChangeCalendar(): UseMutationResult<
  CalendarOutcome,
  Error,
  { planId: string; change: CalendarChange }
> {
  return useCalendarWrite(async (context, { planId, change }) => {
    if (!(await context.calendar.requestPermission())) return 'denied';
    await (change === 'export' ? exportPlan : removePlanFromCalendar)(context, planId);
    return 'done';
  });
}

/** Call after an edit. If it fails, the plan shows that the calendar is out of date. */
export function useRefreshExportedPlan(): UseMutationResult<void, Error, string> {
  return useCalendarWrite(refreshExportedPlan);
}

/** Fails silently, because it runs again on the next launch or return to the foreground. */
export function useDeleteOrphanedEvents(): UseMutationResult<void, Error, void> {
  const context = useCalendarContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteOrphanedEvents(context),
    meta: { isErrorHandled: () => true },
    onSettled: () => queryClient.invalidateQueries({ queryKey: CALENDAR_EXPORTS_KEY }),
  });
}
