export async function seedSampleDeed() {}
