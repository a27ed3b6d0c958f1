/** Limits a report to the error and the company id: no user, page address, breadcrumbs or attached data. */
export const privateSentryOptions = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend<Event extends object>(event: Event): Event {
    return { ...event, user: undefined, request: undefined, breadcrumbs: undefined, extra: undefined };
  },
};
