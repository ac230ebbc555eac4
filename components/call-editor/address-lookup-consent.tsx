import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSetting } from "@/hooks/use-records";
import { useTranslator } from "@/hooks/use-translator";

/** Asks whether to look addresses up. Nothing is sent until the user agrees. */
export function AddressLookupPrompt(): ReactElement | null {
  const { t } = useTranslator();
  const [addressLookup, setAddressLookup] = useSetting("addressLookup");
  if (addressLookup !== "unasked") return null;
  return (
    <Banner
      tone="accent"
      icon="home-search-outline"
      title={t("address.prompt.title")}
      message={t("address.prompt.message")}
      actions={[
        { label: t("address.prompt.accept"), onPress: () => setAddressLookup("on"), testID: "address-lookup-accept" },
        {
          label: t("address.prompt.decline"),
          onPress: () => setAddressLookup("off"),
          testID: "address-lookup-decline",
        },
      ]}
    />
  );
}

export function AddressLookupRow(): ReactElement {
  const { t } = useTranslator();
  const [addressLookup, setAddressLookup] = useSetting("addressLookup");
  return (
    <SwitchRow
      icon="home-search-outline"
      title={t("address.setting")}
      subtitle={t("address.settingHint")}
      isOn={addressLookup === "on"}
      onChange={(isOn) => setAddressLookup(isOn ? "on" : "off")}
      testID="address-lookup-switch"
    />
  );
}
