import { useTranslation } from "react-i18next";

import { type Action, ListCard, ListRow, ModalSheet, type SheetVisibilityProps, type Tone } from "@/components/common";

export type MenuAction = Action & { tone?: Tone };

type TicketMenuProps = SheetVisibilityProps & { actions: MenuAction[]; message?: string };

export function TicketMenu({ actions, ...sheetProps }: TicketMenuProps) {
  const { t } = useTranslation();

  return (
    <ModalSheet {...sheetProps} title={t("tickets.details.actions")}>
      <ListCard>
        {actions.map(({ label, onPress, ...iconProps }) => (
          <ListRow
            key={label}
            {...iconProps}
            title={label}
            chevron="none"
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </ModalSheet>
  );
}
