import { isMemberRole } from "@lamplight/contracts";
import { useState } from "react";
import { useSession } from "@/src/hooks/useSession";
import { useSignOut } from "@/src/hooks/useSignOut";
import { Button } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";

const MEMBER_MESSAGE =
  "Your saved card and loans will be removed from this phone. You will need a connection and your PIN to sign in again.";
const STAFF_MESSAGE = "Books that are scanned but not confirmed will not be issued or returned.";

export function SignOutButton() {
  const { user } = useSession();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Sign out?"
        message={isMemberRole(user.role) ? MEMBER_MESSAGE : STAFF_MESSAGE}
        confirmLabel="Yes, sign out"
        busy={signOut.isPending}
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
