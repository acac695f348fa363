import { useEffect } from "react";

import { baseApi, type CacheTag, OTHERS_TIME_TAG, TOPICS } from "@/services/api/baseApi";
import { useDependencies } from "@/services/dependencies";
import type { PushMessage } from "@/services/live/pushGateway";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";
import { selectToken } from "@/services/session";
import { selectIsConnected } from "@/services/sync";
import { useIsAppActive } from "@/services/useIsAppActive";

function getStaleTags(message: PushMessage): CacheTag[] {
  if (message.type === "subscribed") {
    return [...TOPICS];
  }
  return [message.includesOwnTime === false ? OTHERS_TIME_TAG : message.topic];
}

/** Refetches open queries when the server reports a change, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { pushGateway } = useDependencies();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isConnected = useAppSelector(selectIsConnected);
  const isAppActive = useIsAppActive();

  useEffect(
    () =>
      pushGateway.onMessage((message) => {
        dispatch(baseApi.util.invalidateTags(getStaleTags(message)));
      }),
    [dispatch, pushGateway],
  );

  useEffect(
    () => (token !== null && isConnected && isAppActive ? pushGateway.register(token) : undefined),
    [isAppActive, isConnected, pushGateway, token],
  );
}
