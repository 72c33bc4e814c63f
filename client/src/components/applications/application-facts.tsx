import type { Application } from "@lamplight/contracts";
import { Card } from "../ui/card";
import { Fact } from "../ui/fact";

export function ApplicationFacts({ application }: { application: Application }) {
  return (
    <Card className="gap-3">
      <Fact label="Enrolment number" value={application.enrolmentNo} />
      <Fact label="Course" value={`${application.course}, year ${application.year}`} />
      <Fact label="Mobile number" value={application.mobile} />
      <Fact label="E-mail" value={application.email} />
    </Card>
  );
}
