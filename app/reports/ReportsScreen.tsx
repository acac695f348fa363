import { type NavigationProp, type RouteProp, useNavigation, useRoute } from "@react-navigation/native";

import { Reports } from "@/components/pages/reports";
import type { TabParamList } from "@/constants/routes";

export function ReportsScreen() {
  const navigation = useNavigation<NavigationProp<TabParamList, "Reports">>();
  const { params } = useRoute<RouteProp<TabParamList, "Reports">>();

  return <Reports section={params?.section} projectId={params?.projectId} onChange={navigation.setParams} />;
}
