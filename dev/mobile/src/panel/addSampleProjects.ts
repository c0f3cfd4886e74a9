import type { Services } from "@joinery/core/createServices";

interface SampleProject {
  title: string;
  delimiter: string;
  items: [text: string, color: number, selected: boolean][];
}

const SAMPLE_PROJECTS: SampleProject[] = [
  {
    title: "Support replies",
    delimiter: "\\n\\n",
    items: [
      ["Thanks for writing. Your ticket is #%R.", 5, true],
      ["Your refund was issued on %D and should arrive within five days.", 3, false],
      ["Could you send a screenshot of what you see?", 3, true],
      ["Kind regards,\nCustomer support", 7, true],
    ],
  },
  {
    title: "Weekly status",
    delimiter: "\\n\\n",
    items: [
      ["# Status for %W", 4, true],
      [
        "We moved the image store to AWS and cut the nightly job from forty minutes to nine.",
        4,
        true,
      ],
      ["**Blocked:** the staging certificate expires soon.", 1, false],
      ["### Next week", 0, true],
      [
        "1. Finish the billing export\n2. Review the Japanese copy\n3. Plan the spring release",
        0,
        true,
      ],
    ],
  },
  {
    title: "Lighthouse prompt",
    delimiter: ", ",
    items: [
      ["a lighthouse on a basalt cliff", 5, true],
      ["golden hour", 2, true],
      ["overcast, heavy fog", 2, false],
      ["watercolor on cold-press paper, loose brushwork", 6, true],
      ["35 mm film photograph", 6, false],
      ["wide shot", 0, true],
      ["close-up", 0, false],
      ["--seed %R", 4, true],
    ],
  },
];

export async function addSampleProjects({ projects, items }: Services): Promise<void> {
  for (const sample of SAMPLE_PROJECTS) {
    const projectId = await projects.createProject(sample.title);
    await projects.setDelimiter(projectId, sample.delimiter);
    for (const [text, color, selected] of sample.items)
      await items.addItems(projectId, [text], { color, selected });
  }
}
