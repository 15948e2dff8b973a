import productionConfig from "../app.config.js";

export default { ...productionConfig, platforms: [...productionConfig.platforms, "web"] };
