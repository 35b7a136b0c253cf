import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

/** When a run was made, in the phone's time zone. */
export const formatWhen = at => format(at, isToday(at) ? "'Today,' HH:mm" : 'd MMM yyyy, HH:mm');
