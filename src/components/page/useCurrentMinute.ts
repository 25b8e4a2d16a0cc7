import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

/** The current time, renewed once a minute, for opening hours and scheduled links. */
export function useCurrentMinute(): Date {
	const [now, setNow] = useState(() => new Date());
	useEffect(() => {
		const intervalId = setInterval(() => setNow(new Date()), millisecondsInMinute);
		return () => clearInterval(intervalId);
	}, []);
	return now;
}
