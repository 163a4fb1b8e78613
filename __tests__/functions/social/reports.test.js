import { getCommentTargetId } from "@backrow/domain/social";
import { readReports } from "../../../functions/social/reports.js";
import { adminFirestore } from "../../support/admin.js";
import { runOperatorScript } from "../../support/runOperatorScript.js";
import { createSocialFixtures, createTriggerlessContext } from "../../support/social.js";

const context = createTriggerlessContext();
const { addComment, addEvent, addList, createAccounts } = createSocialFixtures(context);

async function addAndReadReport(target) {
  const { id } = await context.firestore
    .collection("reports")
    .add({ ...target, createdAt: new Date() });
  const reports = await readReports(context, { count: 50 });
  return reports.find((report) => report.id === id);
}

test("returns the text of a reported comment", async () => {
  const [author] = await createAccounts(1);
  const comment = await addComment(await addEvent(author), author, "Buy followers");

  const report = await addAndReadReport({
    targetType: "comment",
    targetId: getCommentTargetId(comment),
  });

  expect(report).toMatchObject({ targetPath: comment.path, targetText: "Buy followers" });
});

test("returns the name of a reported list", async () => {
  const [owner] = await createAccounts(1);
  const list = await addList(owner, { name: "Free downloads" });

  const report = await addAndReadReport({ targetType: "list", targetId: list.id });

  expect(report.targetText).toBe("Free downloads");
});

test("returns no text for a deleted target", async () => {
  const report = await addAndReadReport({ targetType: "review", targetId: "deleted" });

  expect(report.targetText).toBeNull();
});

test("the operator command prints each report as a line of JSON", async () => {
  const { id } = await adminFirestore
    .collection("reports")
    .add({ targetType: "review", targetId: "deleted", createdAt: new Date() });

  const { stdout } = await runOperatorScript("listReports", []);

  const lines = stdout.trim().split("\n");
  expect(lines.map((line) => JSON.parse(line).id)).toContain(id);
});
